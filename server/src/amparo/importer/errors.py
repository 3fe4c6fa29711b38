"""What an import refuses, and where in the file."""

MAX_ERROR_COUNT = 20
MAX_QUOTED_LENGTH = 80


class InvalidFileError(Exception):
    """Each of `messages` is one line for the operator."""

    def __init__(self, *messages: str) -> None:
        super().__init__(*messages)
        self.messages = messages


def describe_cell_error(*, line_number: int, header: str, value: object, reason: str) -> str:
    text = str(value)
    if len(text) > MAX_QUOTED_LENGTH:
        text = f"{text[:MAX_QUOTED_LENGTH]}..."
    return f"line {line_number}, column {header!r}, value {text!r}: {reason}"


class ErrorCollector:
    """Gathers errors, so that one run reports several."""

    def __init__(self) -> None:
        self._messages: list[str] = []

    def add_errors(self, *messages: str) -> None:
        self._messages.extend(messages)
        if len(self._messages) >= MAX_ERROR_COUNT:
            raise InvalidFileError(
                *self._messages[:MAX_ERROR_COUNT], f"Stopped after {MAX_ERROR_COUNT} errors."
            )

    def raise_errors(self) -> None:
        if self._messages:
            raise InvalidFileError(*self._messages)
