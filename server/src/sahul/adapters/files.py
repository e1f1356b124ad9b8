import asyncio
import os
from pathlib import Path
from uuid import uuid4


class FileStore:
    """Private files on the server's disk. Routes authorise a request before serving a path."""

    def __init__(self, directory: str | Path) -> None:
        self._directory = Path(directory).resolve()

    async def save_file(self, prefix: str, data: bytes) -> str:
        """Store `data` under the subdirectory `prefix` and return its new, unguessable key."""
        name = uuid4().hex
        # The extra level keeps each directory small.
        key = f"{prefix}/{name[:2]}/{name}"
        await asyncio.to_thread(_write_file, self.get_path(key), data)
        return key

    def get_path(self, key: str) -> Path:
        path = Path(os.path.normpath(self._directory / key))
        if self._directory not in path.parents:
            raise ValueError(f"key {key!r} is outside the file store")
        return path

    async def delete_file(self, key: str) -> None:
        """Delete the file, if it still exists."""
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)


def _write_file(path: Path, data: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch(mode=0o600)
    with path.open("wb") as file:
        file.write(data)
        file.flush()
        # The key is committed to the database next, and must not outlive its file in a crash.
        os.fsync(file.fileno())
