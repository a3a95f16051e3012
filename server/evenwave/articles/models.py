from sqlalchemy.orm import Mapped, mapped_column

from evenwave.database import Base


class Article(Base):
    __tablename__ = "articles"

    id: Mapped[str] = mapped_column(primary_key=True)
    title: Mapped[str]
    category: Mapped[str]
    summary: Mapped[str]
    url: Mapped[str]
    source_name: Mapped[str]
    position: Mapped[int]
    body: Mapped[str]

    @property
    def source(self) -> str:
        return "health_info" if self.category == "basics" else "curated"
