"""Email change and account deletion."""
