import pytest

from fanfold.core.database import create_session

SUMMARY_LINES_KEY = pytest.StashKey[list[str]]()


def pytest_terminal_summary(terminalreporter, config):
    for line in config.stash.get(SUMMARY_LINES_KEY, []):
        terminalreporter.write_line(line)


@pytest.fixture(scope="session")
def summary_lines(pytestconfig):
    """Lines that are printed after the test results."""
    return pytestconfig.stash.setdefault(SUMMARY_LINES_KEY, [])


@pytest.fixture(scope="module")
def session(app):
    """A session that the tests of a module share, because they inspect the same run."""
    with app.app_context(), create_session() as session:
        yield session
