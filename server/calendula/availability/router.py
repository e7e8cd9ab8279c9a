from fastapi import APIRouter

from calendula.availability import extra_hours_router, time_off_router, weekly_hours_router

router = APIRouter(tags=["availability"])
router.include_router(weekly_hours_router.router)
router.include_router(time_off_router.router)
router.include_router(extra_hours_router.router)
