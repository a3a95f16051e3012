"""Feedback sent from the app."""
