from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event, update

from firstlot.models import Stable
from tests.support.actor import create_hrv_body, create_sensor_body, get_ids, get_json


def sync_pages(actor, page=None):
    pages = [actor.sync(page)]
    while pages[-1]["hasMore"]:
        pages.append(actor.sync(pages[-1]))
    return pages


def list_session_ids(pages):
    return [session["id"] for page in pages for session in page["sessions"]]


def get_filled_lists(page):
    return {name for name, value in page.items() if isinstance(value, list) and value}


def count_sync_queries(api, actor):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(api.state.pool.engine, "before_cursor_execute", record_statement)
    actor.sync()
    event.remove(api.state.pool.engine, "before_cursor_execute", record_statement)
    return len(statements)


class TestCursor:
    def test_without_changes_returns_no_records(self, trainer, horse_id):
        trainer.create_session(horse_id)

        page = trainer.sync(trainer.sync())

        assert (get_filled_lists(page), page["isReset"]) == (set(), False)

    def test_returns_only_changed_records(self, trainer, horse_id):
        page = trainer.sync()

        horse = trainer.create_horse()

        assert get_ids(trainer.sync(page)["horses"]) == {horse["id"]}

    @pytest.mark.parametrize(
        "cursor", ["nonsense", "a.1.2..3.", "\x00", "a." + "9" * 30 + ".1..1."]
    )
    def test_unknown_cursor_resets(self, trainer, cursor):
        assert trainer.sync({"cursor": cursor})["isReset"]

    def test_cursor_ahead_of_a_restored_database_resets(self, db, trainer, horse_id):
        page = trainer.sync()

        db.execute(update(Stable).values(revision=Stable.revision - 1))

        assert trainer.sync(page)["isReset"]

    def test_no_concurrent_write_is_missed(self, trainer, horse_id):
        pages = [trainer.sync()]

        with ThreadPoolExecutor(4) as executor:
            uploads = [executor.submit(trainer.create_session, horse_id) for _ in range(20)]
            while not all(upload.done() for upload in uploads):
                pages.append(trainer.sync(pages[-1]))

        pages.append(trainer.sync(pages[-1]))
        assert set(list_session_ids(pages)) == get_ids(upload.result() for upload in uploads)


class TestPaging:
    @pytest.fixture
    def session_ids(self, settings, trainer, horse_id):
        settings.sync_page_size = 2
        track_id = trainer.sync()["stable"]["defaultTrackId"]
        return [trainer.create_session(horse_id, trackId=track_id)["id"] for _ in range(5)]

    def test_sends_each_session_once(self, trainer, session_ids):
        pages = sync_pages(trainer)

        assert (list_session_ids(pages), len(pages)) == (session_ids, 3)

    def test_first_page_has_every_horse(self, trainer, session_ids):
        for _ in range(3):
            trainer.create_horse()

        assert len(trainer.sync()["horses"]) == 4

    def test_splits_rows_that_share_a_revision(self, trainer, session_ids):
        page = sync_pages(trainer)[-1]

        trainer.delete(f"/tracks/{page['stable']['defaultTrackId']}")

        assert sorted(list_session_ids(sync_pages(trainer, page))) == sorted(session_ids)

    def test_sends_a_deletion_made_between_pages(self, trainer, session_ids):
        first_page = trainer.sync()

        trainer.delete(f"/sessions/{session_ids[0]}")

        assert get_ids(trainer.sync(first_page)["deletions"]) == {session_ids[0]}

    def test_query_count_does_not_grow_with_the_stable(self, api, trainer, horse_id):
        small_count = count_sync_queries(api, trainer)
        for _ in range(3):
            other_id = trainer.create_horse()["id"]
            api.create_member(trainer, "jockey", [other_id]).create_session(other_id)

        assert count_sync_queries(api, trainer) == small_count


class TestVisibility:
    @pytest.fixture
    def session(self, trainer, horse_id):
        trainer.patch(f"/horses/{horse_id}", {"notes": "For sale", "sex": "filly"})
        trainer.post("/sensors", create_sensor_body())
        trainer.post("/hrv-readings", create_hrv_body(horse_id))
        return trainer.create_session(horse_id)

    def test_owner_gets_only_their_membership(self, owner, session):
        page = owner.sync()

        assert get_filled_lists(page) == {"memberships"}
        assert get_ids(page["memberships"]) == {owner.membership_id}

    def test_jockey_gets_no_history_of_an_unassigned_horse(self, jockey, session):
        assert get_filled_lists(jockey.sync()) == {"horses", "tracks", "sensors", "memberships"}

    def test_jockey_gets_no_profile_of_an_unassigned_horse(self, jockey, session):
        [horse] = jockey.sync()["horses"]

        assert (horse["sex"], horse["isHistoryVisible"]) == (None, False)

    def test_jockey_never_gets_notes_or_owners(self, trainer, jockey, owner, horse_id, session):
        trainer.assign_horse(jockey, horse_id)

        [horse] = jockey.sync()["horses"]

        assert (horse["notes"], horse["ownerIds"]) == ("", [])

    def test_jockey_gets_no_plan_or_other_members(self, jockey, owner):
        page = jockey.sync()

        assert page["stable"]["entitlement"] is None
        assert get_ids(page["memberships"]) == {jockey.membership_id}

    def test_jockey_gets_their_own_sessions(self, jockey, horse_id, session):
        own = jockey.create_session(horse_id)

        assert get_ids(jockey.sync()["sessions"]) == {own["id"]}

    def test_assignment_sends_the_earlier_history(self, trainer, jockey, horse_id, session):
        page = jockey.sync()

        trainer.assign_horse(jockey, horse_id)

        assert {"sessions", "hrvReadings"} <= get_filled_lists(jockey.sync(page))

    @pytest.mark.parametrize("role", ["jockey", "owner"])
    def test_member_does_not_learn_of_an_invisible_deletion(self, api, trainer, session, role):
        member = api.create_member(trainer, role)
        page = member.sync()

        trainer.delete(f"/sessions/{session['id']}")

        assert member.sync(page)["deletions"] == []


class TestLostVisibility:
    @pytest.fixture
    def session(self, trainer, jockey, horse_id):
        trainer.assign_horse(jockey, horse_id)
        return trainer.create_session(horse_id)

    @pytest.fixture
    def page(self, jockey, session):
        return jockey.sync()

    def assert_history_removed(self, jockey, page):
        changes = jockey.sync(page)
        assert (changes["isReset"], changes["sessions"]) == (True, [])

    def test_unassigned_horse(self, trainer, jockey, horse_id, page):
        trainer.delete(f"/memberships/{jockey.membership_id}/horses/{horse_id}")

        self.assert_history_removed(jockey, page)

    def test_deleted_horse(self, trainer, jockey, horse_id, page):
        trainer.delete(f"/horses/{horse_id}")

        self.assert_history_removed(jockey, page)

    def test_session_moved_to_an_unassigned_horse(self, trainer, jockey, session, page):
        trainer.patch(f"/sessions/{session['id']}", {"horseId": trainer.create_horse()["id"]})

        self.assert_history_removed(jockey, page)

    def test_session_given_to_another_rider(self, trainer, jockey, horse_id):
        session = jockey.create_session(horse_id)
        page = jockey.sync()

        get_json(trainer.patch(f"/sessions/{session['id']}", {"riderId": trainer.membership_id}))

        self.assert_history_removed(jockey, page)

    def test_deleted_session(self, trainer, jockey, session, page):
        trainer.delete(f"/sessions/{session['id']}")

        assert get_ids(jockey.sync(page)["deletions"]) == {session["id"]}
