"""The Socket.IO endpoint through which apps receive live updates."""
