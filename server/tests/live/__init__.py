"""Tests against gunicorn and the worker, running as separate processes."""
