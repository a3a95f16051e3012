"""Development commands and stand-ins. The server imports nothing from here."""
