"""The API server and background worker of the Fanfold app."""
