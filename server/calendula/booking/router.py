from fastapi import APIRouter

from calendula.booking import page_router, token_router

router = APIRouter(tags=["booking"])
router.include_router(page_router.router)
router.include_router(token_router.router)
