"""The curated article library."""
