import pytest

from fanfold.integrations.sepa.accounts import check_holder_name, convert_to_sepa_text, parse_iban


@pytest.mark.parametrize(
    "text",
    [
        "de89 3704 0044 0532 0130 00",
        "DE89-3704-0044-0532-0130-00",
        "IBAN: DE89\u00a03704\u200b0044 0532 0130 00\n",
        "ＤＥ８９370400440532013000",
    ],
)
def test_parse_iban_accepts_typed_and_pasted_forms(text):
    assert parse_iban(text) == "DE89370400440532013000"


@pytest.mark.parametrize("text", ["", "DE89", "DE88370400440532013000", "ДЕ89370400440532013000"])
def test_parse_iban_rejects_invalid_iban(text):
    with pytest.raises(ValueError, match="This IBAN isn't valid"):
        parse_iban(text)


def test_parse_iban_rejects_account_outside_eea():
    with pytest.raises(ValueError, match="Use an account in the EU"):
        parse_iban("CH9300762011623852957")


def test_check_holder_name_rejects_name_without_letters():
    with pytest.raises(ValueError, match="Enter the name as your bank has it"):
        check_holder_name("🎸 #")


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Zoë Groß", "Zoe Gross"),
        ("Иван Петров", "Ivan Petrov"),
        ('Smith & Sons <"Ltd">', "Smith + Sons Ltd"),
    ],
)
def test_convert_to_sepa_text_keeps_only_allowed_characters(text, expected_text):
    assert convert_to_sepa_text(text) == expected_text
