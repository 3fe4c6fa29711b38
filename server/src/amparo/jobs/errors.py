class PermanentJobError(Exception):
    """Raised by a handler whose job cannot succeed on a retry. The job is deleted."""
