"""Mail that users send: submission, the relay queue and bounces."""
