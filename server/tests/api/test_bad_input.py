"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI file."""

import copy

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from safardesk.app import PRODUCTS
from safardesk.openapi import build_openapi_document
from tests.support.api import ApiClient

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
HYPOTHESIS_SETTINGS = settings(
    max_examples=10,
    derandomize=True,
    phases=[Phase.generate],
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
# A generated id matches no record, so the request would stop at a 404.
RECORD_NAMES_BY_FIELD = {
    "changeQuoteId": "change_quote_id",
    "uploadId": "image_upload_id",
    "slipUploadId": "upload_id",
    "panUploadId": "upload_id",
    "attachmentId": "upload_id",
}


def describe_search(definition):
    criteria_schema = {"$ref": f"#/components/schemas/{definition.criteria_model.__name__}"}
    properties = {"product": {"const": definition.product.value}, "criteria": criteria_schema}
    return {"type": "object", "properties": properties, "required": list(properties)}


def load_schema(app):
    document = copy.deepcopy(build_openapi_document())
    # The file describes `criteria` as any object, since its model depends on the product.
    document["components"]["schemas"]["SearchRequest"] = {"anyOf": list(map(describe_search, PRODUCTS))}
    schema = schemathesis.openapi.from_dict(document)
    schema.app = app
    return schema


def insert_record_ids(case, record_ids):
    for name in case.path_parameters.keys() & record_ids.keys():
        case.path_parameters[name] = record_ids[name]
    if isinstance(case.body, dict):
        for field in case.body.keys() & RECORD_NAMES_BY_FIELD.keys():
            if isinstance(case.body[field], str):
                case.body[field] = record_ids[RECORD_NAMES_BY_FIELD[field]]


def check_operation(operation, mode, owner, record_ids):
    @given(operation.as_strategy(generation_mode=mode))
    @HYPOTHESIS_SETTINGS
    def check_case(case):
        insert_record_ids(case, record_ids)
        client = ApiClient(owner)
        # Schemathesis does not decompress the response of a WSGI app.
        headers = {"Authorization": f"Bearer {client.token}", "Accept-Encoding": "identity"}
        with client.app.app_context():
            case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()


@pytest.mark.parametrize("mode", [GenerationMode.POSITIVE, GenerationMode.NEGATIVE], ids=["valid", "invalid"])
def test_every_response_is_in_the_schema_and_no_server_error(app, owner, record_ids, subtests, mode):
    for result in load_schema(app).get_all_operations():
        operation = result.ok()
        with subtests.test(operation=operation.label):
            check_operation(operation, mode, owner, record_ids)
