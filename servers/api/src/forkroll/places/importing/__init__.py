"""Loads data files into the catalog. Only commands import this: its libraries are large."""
