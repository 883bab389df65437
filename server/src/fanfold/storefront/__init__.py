"""What anyone can read about shops and products, as JSON and as web pages."""
