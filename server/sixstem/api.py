"""Entry point of the HTTP API: uvicorn sixstem.api:create_app --factory."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from sixstem import health
from sixstem.body_limit import BodyLimitMiddleware
from sixstem.diagnostics import routes as diagnostics_routes
from sixstem.errors import add_error_handlers
from sixstem.jobs import download_routes, event_routes
from sixstem.jobs import routes as job_routes
from sixstem.resources import Resources, open_resources
from sixstem.settings import Settings


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    app = create_unconfigured_app()
    app.state.settings = settings
    app.add_middleware(
        BodyLimitMiddleware,
        upload_path=app.url_path_for("create_job"),
        max_upload_bytes=settings.max_upload_bytes,
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["X-Device-Id", "Idempotency-Key", "Range"],
        expose_headers=["Content-Length", "Content-Range"],
    )
    return app


def create_unconfigured_app() -> FastAPI:
    """Return the routes and error handlers, which are independent of the settings."""
    app = FastAPI(
        title="Sixstem",
        version=version("sixstem"),
        lifespan=_provide_resources,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Both pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    app.include_router(job_routes.router)
    app.include_router(download_routes.router)
    app.include_router(event_routes.router)
    app.include_router(diagnostics_routes.router)
    app.include_router(health.router)
    return app


@asynccontextmanager
async def _provide_resources(app: FastAPI) -> AsyncIterator[dict[str, Resources]]:
    async with open_resources(app.state.settings) as resources:
        yield {"resources": resources}
