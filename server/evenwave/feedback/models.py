from datetime import datetime

from sqlalchemy.orm import Mapped

from evenwave.auth.models import UserOwned
from evenwave.database import Base


class Feedback(UserOwned, Base):
    __tablename__ = "feedback"

    message: Mapped[str]
    rating: Mapped[int | None]
    app_version: Mapped[str]
    sent_at: Mapped[datetime]
    received_at: Mapped[datetime]
