"""Fictional users, places and groups for the development database."""
