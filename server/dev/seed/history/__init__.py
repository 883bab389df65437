"""Ninety days of activity, made by calling the API while the clock is set to the past."""
