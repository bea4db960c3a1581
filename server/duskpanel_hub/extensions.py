"""Flask extension instances, bound to the application by `create_app`."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_login import LoginManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from duskpanel_hub.database import Model

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()

login_manager = LoginManager()
# Clients send bearer tokens, so there is no cookie session to protect.
login_manager.session_protection = None
