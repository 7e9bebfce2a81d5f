"""Development tooling. The release works without this directory."""
