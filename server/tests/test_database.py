import asyncio
from itertools import count

from sqlalchemy import select

from amparo.database import database

CLIENT_COUNT = 40
QUERIES_PER_CLIENT = 10


async def record_checkout_order():
    """Return the arrival number of each checkout, while more clients than connections query."""
    arrival_counter = count()
    arrival_numbers = []

    async def run_queries(client_index):
        for _ in range(QUERIES_PER_CLIENT):
            for _ in range(client_index):  # Spreads the arrivals over the loop's iterations.
                await asyncio.sleep(0)
            arrival_number = next(arrival_counter)
            async with database.connect() as connection:
                arrival_numbers.append(arrival_number)
                await connection.execute(select(1))

    await asyncio.gather(*map(run_queries, range(CLIENT_COUNT)))
    return arrival_numbers


async def test_clients_of_a_busy_pool_are_served_in_order_of_arrival():
    await record_checkout_order()  # Opens every connection of the pool.

    arrival_numbers = await record_checkout_order()

    assert arrival_numbers == list(range(400))
