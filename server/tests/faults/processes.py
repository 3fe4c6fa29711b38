import asyncio
import os
import signal
import subprocess
import sys


class ServerProcess:
    """`python -m <arguments>` in a process group of its own. All runs append to `log_path`."""

    def __init__(self, arguments, *, environment, log_path, pass_fds=()):
        self.command = [sys.executable, "-m", *arguments]
        self.environment = os.environ | environment
        self.log_path = log_path
        self.pass_fds = pass_fds

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.kill()

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                pass_fds=self.pass_fds,
                start_new_session=True,
            )

    def kill(self):
        if self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def read_log(self):
        return self.log_path.read_text()


async def abandon_call(call: asyncio.Task):
    """Stop waiting for the response to a call whose server was killed."""
    call.cancel()
    await asyncio.gather(call, return_exceptions=True)
