from sahul.core.sockets import NAMESPACE, create_socket_server


async def connect_to_room(manager, engine_id, room):
    socket_id = await manager.connect(engine_id, NAMESPACE)
    await manager.enter_room(socket_id, NAMESPACE, room)
    return socket_id


async def test_a_disconnect_leaves_the_other_sockets_of_a_room(runtime):
    manager = create_socket_server(runtime.settings).manager
    leaving_id = await connect_to_room(manager, "phone", "user:1")
    staying_id = await connect_to_room(manager, "tablet", "user:1")

    await manager.disconnect(leaving_id, NAMESPACE)

    assert list(manager.get_participants(NAMESPACE, "user:1")) == [(staying_id, "tablet")]


async def test_a_disconnect_leaves_nothing_of_the_socket_in_memory(runtime):
    manager = create_socket_server(runtime.settings).manager
    socket_id = await connect_to_room(manager, "phone", "user:1")
    manager.pre_disconnect(socket_id, NAMESPACE)

    await manager.disconnect(socket_id, NAMESPACE)

    assert socket_id not in repr(vars(manager))
