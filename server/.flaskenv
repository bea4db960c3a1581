FLASK_APP=duskpanel_hub.app
