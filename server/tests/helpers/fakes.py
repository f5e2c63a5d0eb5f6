import threading
from datetime import UTC, datetime, timedelta

import numpy as np

from lunula.jobs import JobQueue
from lunula.support.mailer import Mailer
from lunula.tryon.image_codec import decode_image, encode_image
from lunula.tryon.model import DetectionResult, GeneratedDesign, TryOnModel
from lunula.tryon.nail import DetectedNail
from tests.helpers.concurrency import TIMEOUT_SECONDS


class FakeClock:
    def __init__(self):
        self.now = datetime(2027, 3, 10, 12, tzinfo=UTC)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeModel(TryOnModel):
    """Decodes the upload as the real model does, and returns it unchanged."""

    def __init__(self):
        self.error = None
        self.is_loaded = True
        self.render_count = 0
        self._resumed = threading.Event()
        self._resumed.set()

    def pause_rendering(self):
        self._resumed.clear()

    def resume_rendering(self):
        self._resumed.set()

    def detect_nails(self, image_bytes, kind):
        height, width = decode_image(image_bytes).pixels.shape[:2]
        outline = np.array([[10, 10], [30.26, 10], [20, 40]], np.float32)
        nail = DetectedNail(outline, np.array([0, -1], np.float32), 0.9)
        return DetectionResult(width, height, [nail])

    def generate_design(self, image_bytes, options):
        error = self.error
        self.render_count += 1
        assert self._resumed.wait(TIMEOUT_SECONDS)
        if error:
            raise error
        return GeneratedDesign(encode_image(decode_image(image_bytes).pixels), 5, (1, 2, 30, 40))

    def is_ready(self):
        return self.is_loaded


class FakeJobQueue(JobQueue):
    def __init__(self):
        self.jobs = []

    def enqueue_job(self, job):
        self.jobs.append(job)


class FakeMailer(Mailer):
    def __init__(self):
        self.mails = []

    def send_mail(self, mail):
        self.mails.append(mail)
