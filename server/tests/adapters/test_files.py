import pytest

from sahul.adapters.files import FileStore


@pytest.fixture
def store(tmp_path):
    return FileStore(tmp_path / "files")


async def test_reads_each_file_back_under_its_own_key(store):
    keys = [await store.save_file("chat", data) for data in (b"first", b"second")]

    assert [store.get_path(key).read_bytes() for key in keys] == [b"first", b"second"]


async def test_only_the_owner_can_read_a_file(store):
    key = await store.save_file("id-photos", b"photo")

    assert store.get_path(key).stat().st_mode & 0o077 == 0


async def test_deleting_removes_the_file_and_can_be_repeated(store):
    key = await store.save_file("chat", b"photo")

    await store.delete_file(key)
    await store.delete_file(key)

    assert not store.get_path(key).exists()


@pytest.mark.parametrize("key", ["", "../other", "chat/../../other"])
def test_refuses_a_key_outside_the_store(store, key):
    with pytest.raises(ValueError, match="outside the file store"):
        store.get_path(key)
