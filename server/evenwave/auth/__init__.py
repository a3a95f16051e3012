"""Sign-in codes, passwords and sessions."""
