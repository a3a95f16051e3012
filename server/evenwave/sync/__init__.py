"""Push and pull of diary records."""
