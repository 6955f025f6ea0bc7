"""Where image files are kept. Each child has a directory, so that it can be deleted as a whole."""

import enum
import os
import shutil
import uuid
from collections.abc import Iterator, Mapping
from contextlib import suppress
from pathlib import Path
from typing import BinaryIO, Protocol


class ImageVariant(enum.StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class MediaStorage(Protocol):
    def write_photo(
        self, child_id: uuid.UUID, photo_id: uuid.UUID, images: Mapping[ImageVariant, bytes]
    ) -> None:
        """Store every variant durably, or raise OSError and store none."""

    def open_image(
        self, child_id: uuid.UUID, photo_id: uuid.UUID, variant: ImageVariant
    ) -> BinaryIO:
        """Raises FileNotFoundError if the image is not stored."""

    def delete_photo(self, child_id: uuid.UUID, photo_id: uuid.UUID) -> None: ...

    def delete_child(self, child_id: uuid.UUID) -> None: ...

    def iterate_photo_ids(self) -> Iterator[tuple[uuid.UUID, set[uuid.UUID]]]:
        """Yield each child's id with the ids of that child's stored photos."""


class DirectoryMediaStorage:
    """Stores root_directory/<child id>/<photo id>.<variant>.jpg."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def write_photo(
        self, child_id: uuid.UUID, photo_id: uuid.UUID, images: Mapping[ImageVariant, bytes]
    ) -> None:
        # No reader opens these paths before the photo's row commits, so no rename is needed.
        self._get_directory(child_id).mkdir(mode=0o700, parents=True, exist_ok=True)
        try:
            for variant, content in images.items():
                with self._get_path(child_id, photo_id, variant).open("wb") as file:
                    file.write(content)
                    file.flush()
                    os.fsync(file.fileno())
        except OSError:
            self.delete_photo(child_id, photo_id)
            raise

    def open_image(
        self, child_id: uuid.UUID, photo_id: uuid.UUID, variant: ImageVariant
    ) -> BinaryIO:
        return self._get_path(child_id, photo_id, variant).open("rb")

    def delete_photo(self, child_id: uuid.UUID, photo_id: uuid.UUID) -> None:
        for variant in ImageVariant:
            self._get_path(child_id, photo_id, variant).unlink(missing_ok=True)

    def delete_child(self, child_id: uuid.UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self._get_directory(child_id))

    def iterate_photo_ids(self) -> Iterator[tuple[uuid.UUID, set[uuid.UUID]]]:
        uuid_pattern = "-".join("[0-9a-f]" * length for length in (8, 4, 4, 4, 12))
        for directory in self._root_directory.glob(uuid_pattern):
            names = (path.name for path in directory.glob(f"{uuid_pattern}.*.jpg"))
            yield uuid.UUID(directory.name), {uuid.UUID(name.partition(".")[0]) for name in names}

    def _get_directory(self, child_id: uuid.UUID) -> Path:
        return self._root_directory / str(child_id)

    def _get_path(self, child_id: uuid.UUID, photo_id: uuid.UUID, variant: ImageVariant) -> Path:
        return self._get_directory(child_id) / f"{photo_id}.{variant}.jpg"
