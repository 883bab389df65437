from flask import current_app


def run_command(session, *arguments):
    """Run `fanfold ARGUMENTS` after committing the test's `session`, and return click's Result."""
    session.commit()
    runner = current_app.test_cli_runner()
    return runner.invoke(args=[str(argument) for argument in arguments], catch_exceptions=False)
