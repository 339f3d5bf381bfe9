import pytest

from firstlot.reports.images import MAX_IMAGE_BODY_BYTES, PNG_PREFIX, PNG_SUFFIX
from tests.support.actor import get_error, get_json
from tests.support.reports import ONE_PIXEL_PNG, publish_report


@pytest.fixture
def report_path(trainer, horse_id, owner):
    return f"/reports/{publish_report(trainer, horse_id, [owner])['id']}"


def upload_image(trainer, report_path, content=ONE_PIXEL_PNG, file_name="report.png"):
    files = {"image": (file_name, content, "image/png")}
    return trainer.request("PUT", f"{report_path}/image", files=files)


def list_files(settings, trainer):
    return list((settings.file_directory / trainer.stable_id).rglob("*.*"))


def test_recipient_downloads_the_uploaded_image(trainer, owner, report_path):
    upload_image(trainer, report_path)

    response = owner.get(f"{report_path}/image")

    assert (response.headers["content-type"], response.content) == ("image/png", ONE_PIXEL_PNG)


def test_co_owner_who_is_not_a_recipient_gets_no_image(api, trainer, horse_id, report_path):
    upload_image(trainer, report_path)
    co_owner = api.create_member(trainer, "owner", [horse_id])

    assert get_error(co_owner.get(f"{report_path}/image")) == "not_found"


def test_missing_image_is_not_found(owner, report_path):
    assert get_error(owner.get(f"{report_path}/image")) == "not_found"


def test_file_name_is_generated(settings, trainer, horse_id, report_path):
    upload_image(trainer, report_path, file_name="../chosen-name.html")

    [path] = list_files(settings, trainer)
    assert (path.parent.name, path.suffix) == (horse_id, ".png")
    assert "chosen-name" not in path.name


@pytest.mark.parametrize("content", [b"", b"<svg/>", ONE_PIXEL_PNG[:-4]])
def test_content_that_is_not_a_png_is_refused(trainer, report_path, content):
    assert get_error(upload_image(trainer, report_path, content)) == "validation_failed image"


def test_image_above_the_general_body_limit_is_accepted(trainer, report_path):
    content = PNG_PREFIX + bytes(MAX_IMAGE_BODY_BYTES // 2) + PNG_SUFFIX

    assert upload_image(trainer, report_path, content).status_code == 204


def test_oversized_image_is_refused(trainer, report_path):
    content = PNG_PREFIX + bytes(MAX_IMAGE_BODY_BYTES) + PNG_SUFFIX

    assert get_error(upload_image(trainer, report_path, content)) == "body_too_large"


def test_second_upload_replaces_the_file(settings, trainer, report_path):
    upload_image(trainer, report_path)
    upload_image(trainer, report_path)

    assert len(list_files(settings, trainer)) == 1


@pytest.mark.parametrize("deleted_path", ["{report_path}", "/horses/{horse_id}", "/account"])
def test_deletion_removes_the_file(settings, trainer, horse_id, report_path, deleted_path):
    get_json(upload_image(trainer, report_path))

    get_json(trainer.delete(deleted_path.format(report_path=report_path, horse_id=horse_id)))

    assert list_files(settings, trainer) == []
