"""Local servers for `npm run dev`, the tests and the benchmarks."""
