"""Prints the OpenAPI document: python -m sixstem.openapi."""

import json

from sixstem.api import create_unconfigured_app

if __name__ == "__main__":
    print(json.dumps(create_unconfigured_app().openapi(), indent=2))
