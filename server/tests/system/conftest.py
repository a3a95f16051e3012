from pathlib import Path

import pytest

from tests.support.device import PASSWORD
from tests.system.stack import Stack


@pytest.fixture(scope="package")
def stack(tmp_path_factory):
    with Stack(tmp_path_factory.mktemp("logs")).run() as stack:
        yield stack


@pytest.fixture
def device(stack):
    return stack.sign_in(password=PASSWORD)


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    for item in items:
        if item.path.is_relative_to(Path(__file__).parent):
            item.add_marker(pytest.mark.xdist_group("system"))
