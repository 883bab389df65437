"""Prints the OpenAPI document. Needs no running server."""

import click

from dev.environment import LocalEnvironment
from fanfold.app import create_app
from fanfold.core.openapi import render_openapi_document
from fanfold.integrations.services import create_services

settings = LocalEnvironment().build_settings()
with create_app(settings, create_services(settings)).app_context():
    click.echo(render_openapi_document(), nl=False)
