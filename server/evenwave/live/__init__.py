"""Socket.IO notifications of changed tables."""
