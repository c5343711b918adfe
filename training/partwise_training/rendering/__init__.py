"""Renders multitrack songs with exact stem labels from sampled instruments."""
