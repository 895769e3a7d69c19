"""Reads a place from shared text that has no map link: a caption, a post or a review page."""
