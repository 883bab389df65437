from io import BytesIO

from pypdf import PdfReader


def read_pdf_pages(content):
    return PdfReader(BytesIO(content)).pages


def extract_page_texts(content):
    """Return each page's text on one line."""
    return [" ".join(page.extract_text().split()) for page in read_pdf_pages(content)]


def extract_pdf_text(content):
    return " ".join(extract_page_texts(content))
