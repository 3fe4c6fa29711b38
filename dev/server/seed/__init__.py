"""Fictional development data, dated relative to the day it is loaded. See dev/README.md."""
