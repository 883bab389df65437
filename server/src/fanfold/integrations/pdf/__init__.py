"""PDF documents, typeset by Typst with the fonts in this package."""
