import pytest

from fanfold.core.database import create_session


@pytest.fixture(scope="module")
def session(app):
    """A session that the tests of a module share, because they inspect the same run."""
    with app.app_context(), create_session() as session:
        yield session
