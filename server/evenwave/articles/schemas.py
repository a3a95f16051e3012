from marshmallow import Schema, fields

from evenwave.fields import ApiSchema, Choice

CATEGORIES = ("basics", "lifestyle", "wellness", "treatments", "community_stories")


class FrontMatterSchema(Schema):
    title = fields.String(required=True)
    category = Choice(*CATEGORIES, required=True)
    summary = fields.String(required=True)
    url = fields.URL(required=True, schemes={"https"})
    source_name = fields.String(required=True)
    position = fields.Integer(required=True, strict=True)


class ArticleSummarySchema(ApiSchema, FrontMatterSchema):
    class Meta(ApiSchema.Meta):
        exclude = ("position",)

    id = fields.String(required=True)
    source = Choice("curated", "health_info", required=True)


class ArticleSchema(ArticleSummarySchema):
    body = fields.String(required=True, metadata={"description": "Markdown."})


class ArticleListSchema(ApiSchema):
    articles = fields.List(fields.Nested(ArticleSummarySchema), required=True)
