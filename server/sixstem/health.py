"""The health route."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import Field
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from sixstem.errors import ErrorCode, ErrorResponse
from sixstem.heartbeat import get_models_key, get_workers_key
from sixstem.jobs.models import Job
from sixstem.resources import Resources, ResourcesDependency
from sixstem.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    database: bool = Field(description="PostgreSQL is reachable and migrated.")
    redis: bool
    workers: bool = Field(description="At least one worker is running, idle or busy.")
    models: bool = Field(description="At least one running worker has loaded the models.")


class HealthErrorResponse(Health, ErrorResponse):
    pass


@router.get("/health", response_model=Health, responses={503: {"model": HealthErrorResponse}})
async def get_health(resources: ResourcesDependency) -> Health | JSONResponse:
    health = await _check_components(resources)
    unavailable_names = [name for name, is_available in health if not is_available]
    if not unavailable_names:
        return health
    body = HealthErrorResponse(
        code=ErrorCode.SERVICE_UNAVAILABLE,
        message=f"Unavailable: {', '.join(unavailable_names)}",
        **health.model_dump(),
    )
    return JSONResponse(body.model_dump(), status_code=503)


async def _check_components(resources: Resources) -> Health:
    database = await _check_database(resources)
    try:
        workers = await resources.redis.exists(get_workers_key(resources.settings))
        models = await resources.redis.exists(get_models_key(resources.settings))
    except RedisError:
        return Health(database=database, redis=False, workers=False, models=False)
    return Health(database=database, redis=True, workers=bool(workers), models=bool(models))


async def _check_database(resources: Resources) -> bool:
    try:
        async with resources.session_factory() as session:
            await session.execute(select(Job.id).limit(1))
    except SQLAlchemyError:
        return False
    return True
