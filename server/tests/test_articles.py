import pytest

ARTICLE_TEMPLATE = """+++
title = "Title"
category = "{category}"
summary = "Summary"
url = "{url}"
source_name = "Source"
position = {position}
+++

## Heading
"""


def format_article(category="basics", url="https://example.com/page", position=1):
    return ARTICLE_TEMPLATE.format(category=category, url=url, position=position)


@pytest.fixture
def load_articles(server, tmp_path_factory):
    def load(**text_by_id):
        directory = tmp_path_factory.mktemp("articles")
        for article_id, text in text_by_id.items():
            (directory / f"{article_id}.md").write_text(text)
        return server.run_command("articles", "load", str(directory))

    return load


def list_articles(server):
    return server.http.get("/articles").json()["articles"]


def test_serves_an_article_with_its_body(server, load_articles):
    load_articles(sleep=format_article())

    assert server.http.get("/articles/sleep").json() == {
        "id": "sleep",
        "title": "Title",
        "category": "basics",
        "summary": "Summary",
        "url": "https://example.com/page",
        "source": "health_info",
        "sourceName": "Source",
        "body": "## Heading",
    }


def test_lists_summaries_by_position(server, load_articles):
    load_articles(a=format_article(position=2), b=format_article("wellness", position=1))

    rows = [(item["id"], item["source"], "body" in item) for item in list_articles(server)]

    assert rows == [("b", "curated", False), ("a", "health_info", False)]


@pytest.mark.parametrize(("category", "expected_status"), [("basics", 304), ("wellness", 200)])
def test_answers_304_until_the_list_changes(server, load_articles, category, expected_status):
    load_articles(a=format_article())
    etag = server.http.get("/articles").headers["ETag"]
    load_articles(a=format_article(category))

    response = server.http.get("/articles", headers={"If-None-Match": etag})

    assert response.status_code == expected_status


def test_loading_removes_an_article_whose_file_is_gone(server, load_articles):
    load_articles(a=format_article())

    load_articles(b=format_article())

    assert server.http.get("/articles/a").status_code == 404


@pytest.mark.parametrize(
    "text",
    ["No front matter", "+++\n=\n+++\n", format_article("news"), format_article(url="http://a.co")],
    ids=["no front matter", "invalid TOML", "unknown category", "http URL"],
)
def test_an_invalid_file_is_named_and_changes_nothing(server, load_articles, text):
    load_articles(a=format_article())

    result = load_articles(b=format_article(), invalid=text)

    assert (result.exit_code, "invalid.md" in result.output) == (1, True)
    assert [article["id"] for article in list_articles(server)] == ["a"]


def test_loads_the_bundled_articles(server):
    result = server.run_command("articles", "load")

    assert result.output == f"Loaded {len(list_articles(server))} articles.\n"
