"""The Evenwave server."""
