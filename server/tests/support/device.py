import json
import re

from tests.support.records import DIARY_TABLES, build_feedback, build_record

PASSWORD = "correct horse"


def extract_code(message):
    return re.search(r"\b\d{8}\b", message["text"])[0]


def get_statuses(results):
    return [result["status"] for result in results]


class Device:
    """A signed-in client. `http` is an httpx client, of the application or of a real server."""

    def __init__(self, http, sign_in):
        self.http = http
        self.token = sign_in["token"]
        self.profile = sign_in["profile"]

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | options.pop("headers", {})
        return self.http.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None):
        # The standard encoder escapes a lone surrogate, as JavaScript's does.
        headers = {"Content-Type": "application/json"}
        return self.request("POST", path, content=json.dumps(body), headers=headers)

    def delete(self, path):
        return self.request("DELETE", path)

    def push(self, table, *records):
        response = self.post(f"/sync/{table}", {"records": records})
        return response.raise_for_status().json()["results"]

    def pull(self, table, **params):
        return self.get(f"/sync/{table}", **params).raise_for_status().json()

    def pull_all(self, table):
        page = self.pull(table)
        records = page["records"]
        while page["hasMore"]:
            page = self.pull(table, since=page["cursor"])
            records += page["records"]
        return records

    def get_session_id(self):
        sessions = self.get("/sessions").json()["sessions"]
        return next(session["id"] for session in sessions if session["isCurrent"])

    def fill_diary(self):
        """Store one record of each type, and feedback."""
        for table in DIARY_TABLES:
            self.push(table, build_record(table))
        self.post("/feedback", build_feedback())
