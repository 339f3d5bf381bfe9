import pytest
from sqlalchemy import func, select

from firstlot.models import Report
from tests.support.actor import get_error, get_ids, get_json
from tests.support.reports import (
    READ_RECEIPT,
    create_bests_section,
    create_notes_section,
    create_report_body,
    publish_report,
)


@pytest.fixture
def body(horse_id, owner):
    return create_report_body(horse_id, [owner.membership_id])


@pytest.fixture
def report(trainer, body):
    return get_json(trainer.post("/reports", body))


@pytest.fixture
def co_owner(api, trainer, horse_id):
    return api.create_member(trainer, "owner", [horse_id])


def send_read_receipt(owner, report, receipt=READ_RECEIPT):
    return owner.put(f"/reports/{report['id']}/read-receipt", receipt)


def get_recipients(trainer, previous_page=None):
    return trainer.sync(previous_page)["reports"][0]["recipients"]


def list_report_mails(fakes, email):
    return [mail for mail in fakes.mailer.list_messages(email) if "training report" in mail.subject]


def test_owner_receives_the_published_snapshot(trainer, owner, body):
    page = owner.sync()

    trainer.post("/reports", body)

    assert [report["snapshot"] for report in owner.sync(page)["reports"]] == [body["snapshot"]]


def test_snapshot_is_frozen(trainer, owner, horse_id, report):
    trainer.patch(f"/horses/{horse_id}", {"name": "Renamed"})

    assert owner.sync()["reports"][0]["snapshot"] == report["snapshot"]


def test_owner_does_not_learn_of_other_recipients(trainer, horse_id, owner, co_owner):
    publish_report(trainer, horse_id, [owner, co_owner])

    for path in ("/sync", "/reports"):
        assert co_owner.membership_id not in owner.get(path).text


def test_owners_of_one_horse_get_different_reports(trainer, horse_id, owner, co_owner):
    publish_report(trainer, horse_id, [owner])
    publish_report(trainer, horse_id, [co_owner], contents=[create_notes_section()])

    assert [report["sections"] for report in owner.sync()["reports"]] == [["bests"]]
    assert [report["sections"] for report in co_owner.sync()["reports"]] == [["notes"]]


def test_jockey_receives_no_report(trainer, jockey, horse_id, report):
    trainer.assign_horse(jockey, horse_id)

    assert jockey.sync()["reports"] == []


@pytest.mark.parametrize(
    "contents",
    [[create_bests_section(), create_notes_section()], [create_bests_section()] * 2, []],
    ids=["section_off", "duplicate", "missing"],
)
def test_content_must_match_the_sections(trainer, body, contents):
    body["snapshot"]["contents"] = contents

    assert get_error(trainer.post("/reports", body)) == "validation_failed snapshot.contents"


def test_unknown_snapshot_field_is_refused(trainer, body):
    body["snapshot"]["contents"][0]["bests"][0]["lat"] = -33.9

    error = get_error(trainer.post("/reports", body))

    assert error == "validation_failed snapshot.contents.0.bests.bests.0.lat"


def test_reversed_date_range_is_refused(trainer, body):
    response = trainer.post("/reports", body | {"to": "2026-01-31"})

    assert get_error(response) == "validation_failed to"


def test_owner_of_another_horse_is_refused(api, trainer, body):
    other_owner = api.create_member(trainer, "owner", [trainer.create_horse()["id"]])
    body["ownerIds"].append(other_owner.membership_id)

    assert get_error(trainer.post("/reports", body)) == "validation_failed ownerIds"


def test_jockey_of_the_horse_is_refused_as_recipient(trainer, jockey, horse_id, body):
    trainer.assign_horse(jockey, horse_id)

    response = trainer.post("/reports", body | {"ownerIds": [jockey.membership_id]})

    assert get_error(response) == "validation_failed ownerIds"


def test_only_recipients_get_a_mail(fakes, owner, co_owner, report):
    assert len(list_report_mails(fakes, owner.email)) == 1
    assert list_report_mails(fakes, co_owner.email) == []


def test_retry_sends_no_second_mail(fakes, trainer, owner, body, report):
    assert get_json(trainer.post("/reports", body)) == report
    assert len(list_report_mails(fakes, owner.email)) == 1


def test_invited_owner_receives_the_report_on_joining(api, trainer, horse_id):
    user = api.create_user()
    invite = trainer.invite(user.email, "owner", [horse_id])
    code = api.get_code(user.email)
    report = get_json(trainer.post("/reports", create_report_body(horse_id, [invite["id"]])))

    user.stable_id = get_json(user.post("/invites/redeem", {"code": code}))["stableId"]

    assert get_ids(user.sync()["reports"]) == {report["id"]}


def test_read_receipt_reaches_the_trainer(trainer, owner, report):
    page = trainer.sync()

    send_read_receipt(owner, report)

    assert get_recipients(trainer, page)[0]["openedAt"] is not None


def test_read_receipt_marks_the_report_read_for_its_sender_only(trainer, horse_id, owner, co_owner):
    send_read_receipt(owner, publish_report(trainer, horse_id, [owner, co_owner]))

    assert not owner.sync()["reports"][0]["isUnread"]
    assert co_owner.sync()["reports"][0]["isUnread"]


def test_first_read_receipt_is_kept(trainer, owner, report):
    send_read_receipt(owner, report)
    recipients = get_recipients(trainer)

    send_read_receipt(owner, report, {"openedAt": "2099-01-01T00:00:00Z"})

    assert get_recipients(trainer) == recipients


def test_opening_time_cannot_precede_publication(trainer, owner, report):
    send_read_receipt(owner, report, {"openedAt": "2001-01-01T00:00:00Z"})

    assert get_recipients(trainer)[0]["openedAt"] == report["publishedAt"]


def test_withdrawal_resets_the_owners_sync(trainer, owner, report):
    page = owner.sync()

    trainer.delete(f"/reports/{report['id']}")

    next_page = owner.sync(page)
    assert (next_page["isReset"], next_page["reports"]) == (True, [])


def test_retry_does_not_restore_a_withdrawn_report(trainer, body, report):
    trainer.delete(f"/reports/{report['id']}")

    assert get_error(trainer.post("/reports", body)) == "record_deleted"


def test_new_assignment_does_not_restore_reports(trainer, owner, horse_id, report):
    trainer.delete(f"/memberships/{owner.membership_id}/horses/{horse_id}")
    trainer.assign_horse(owner, horse_id)

    assert owner.sync()["reports"] == []


def test_losing_one_horse_keeps_the_reports_of_another(trainer, owner, report):
    other_horse_id = trainer.create_horse()["id"]
    trainer.assign_horse(owner, other_horse_id)
    publish_report(trainer, other_horse_id, [owner])

    trainer.delete(f"/memberships/{owner.membership_id}/horses/{other_horse_id}")

    assert get_ids(owner.sync()["reports"]) == {report["id"]}


def test_revocation_removes_the_recipient(trainer, owner, report):
    page = trainer.sync()

    trainer.revoke(owner)

    assert get_recipients(trainer, page) == []


def test_deleting_the_owners_account_removes_the_recipient(trainer, owner, report):
    page = trainer.sync()

    get_json(owner.delete("/account"))

    assert get_recipients(trainer, page) == []


def test_deleting_the_horse_deletes_its_reports(trainer, owner, horse_id, report):
    page = trainer.sync()

    trainer.delete(f"/horses/{horse_id}")

    assert {"collection": "reports", "id": report["id"]} in trainer.sync(page)["deletions"]
    assert owner.sync()["reports"] == []


def test_deleting_the_trainers_account_deletes_the_reports(db, trainer, report):
    get_json(trainer.delete("/account"))

    assert db.scalar(select(func.count()).select_from(Report)) == 0
