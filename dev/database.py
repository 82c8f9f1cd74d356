"""Creates or drops the database that DATABASE_URL names, and checks that Redis answers."""

import argparse
import os
import sys
from typing import NoReturn

import redis
from sqlalchemy import Connection, make_url, text
from sqlalchemy.exc import SQLAlchemyError

from sixstem.database import create_database_engine


def exit_with_error(service_name: str, variable_name: str, error: Exception) -> NoReturn:
    reason = str(error).splitlines()[0]
    sys.exit(f"Cannot use {service_name} at {variable_name}: {reason}")


def connect_to_server(database_url: str) -> Connection:
    server_url = make_url(database_url).set(database="postgres")
    engine = create_database_engine(server_url.render_as_string(hide_password=False))
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")


def run_database_action(action: str, database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote_identifier(name)
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if action == "drop":
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        elif connection.scalar(lookup, {"name": name}) is None:
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["create", "drop"])
    action = parser.parse_args().action
    try:
        run_database_action(action, os.environ["DATABASE_URL"])
    except SQLAlchemyError as error:
        exit_with_error("PostgreSQL", "DATABASE_URL", error)
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_connect_timeout=5).ping()
    except (redis.RedisError, ValueError) as error:
        exit_with_error("Redis", "REDIS_URL", error)


if __name__ == "__main__":
    main()
