from flask import Response

PDF_CONTENT_TYPE = "application/pdf"


def build_pdf_response(content: bytes, file_name: str) -> Response:
    response = Response(content, mimetype=PDF_CONTENT_TYPE)
    response.headers.set("Content-Disposition", "inline", filename=file_name)
    return response
