"""Interfaces to outside services, each with its production implementation."""
