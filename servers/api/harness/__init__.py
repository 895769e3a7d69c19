"""Processes, accounts and clients for development, tests, benchmarks and fault runs."""
