"""Downloadable archives of an account."""
